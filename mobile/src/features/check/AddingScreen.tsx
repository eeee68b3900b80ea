import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Check } from '@/api';
import { discardPicture } from '@/features/picture';
import { goBack, showToast } from '@/ui';
import { useAddition } from './addition';
import { Checking } from './Checking';
import { useText } from './strings';

function changeFrom(before: Check | undefined, after: Check) {
  if (after.verdict !== before?.verdict) return 'newVerdict';
  return after.flags.length > before.flags.length ? 'newWarning' : 'noNewWarning';
}

export function AddingScreen() {
  const t = useText();
  const [addition] = useState(useAddition.getState);
  useEffect(() => () => void (addition && discardPicture(addition.picture)), [addition]);
  if (!addition) return <Redirect href="/" />;

  const backToResult = (check: Check) => {
    showToast(t(`added.${changeFrom(addition.attempt.addTo, check)}`));
    goBack();
  };
  return <Checking attempt={addition.attempt} onVerdict={backToResult} />;
}
