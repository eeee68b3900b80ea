import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import type { Check } from '@/api';
import { Checking } from './Checking';
import { clearDraft, useDraft } from './draft';

function showResult({ id }: Check) {
  router.replace(`/result/${id}`);
  clearDraft();
}

export function CheckingScreen() {
  const [attempt] = useState(() => useDraft.getState().attempt);
  return attempt ? <Checking attempt={attempt} onVerdict={showResult} /> : <Redirect href="/" />;
}
