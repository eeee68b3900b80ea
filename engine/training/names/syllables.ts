import type { Random } from '../random.ts';

/** Beginnings of syllables, with the endings that may follow them. */
type Syllables = [beginnings: string, endings: string][];

const LANGUAGES: Record<string, Syllables> = {
  pinyin: [
    ['j q x', 'i ia ian iang iao ie in ing iong iu u uan ue un'],
    ['zh ch sh z c s r', 'a ai an ang ao e en eng i ong ou u uan ui un uo'],
    ['g k h zh sh', 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo'],
    ['b p m d t l n', 'a ai an ang ao ei eng i ian iao ie in ing u'],
    ['y', 'a an ang ao e i in ing ong ou u uan ue un'],
    ['f w', 'a an ang ei en eng u'],
  ],
  vietnamese: [
    [
      'b c ch d gi h kh l m n ng nh ph s t th tr v x',
      'a ach ai am an ang anh ao at au ay oa oai oang oc oi ong u uan uat uc ung uoc uong uy uyen uyet uynh',
    ],
    ['ngh gh k qu th v nh ph', 'e em en enh i ich iem ien iep iet ieu inh'],
  ],
  indian: [
    [
      'bh dh gh jh kh chh sh shr ksh kr pr tr sw dw vy jy thr v r m n l y',
      'a aa i ee u oo an am ar ash esh it ish ith ya ksh ndra thy dhi',
    ],
  ],
  african: [
    [
      'mb mp mth mk mw nd ndl ng ngw nk nkw nt nts ny nz hl dl tsh gb kp kw chw x q z',
      'a e i o u ama ane olo uku eka isi',
    ],
  ],
};

/** A made-up name of a language that has no dictionary here, as it is glued together in a host or a handle. */
export function nameOfSyllables(random: Random): string {
  const language = random.pick([LANGUAGES.pinyin!, ...Object.values(LANGUAGES)]);
  const syllable = () =>
    random
      .pick(language)
      .map((choices) => random.pick(choices.split(' ')))
      .join('');
  return Array.from({ length: random.between(2, 3) }, syllable).join('');
}
