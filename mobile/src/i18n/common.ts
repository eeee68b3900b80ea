import { defineStrings } from './defineStrings';
import strings from './common.json';

export const useCommonText = defineStrings('common', strings);
