import { useMutation } from '@tanstack/react-query';
import { failedBecause, failedWith } from '@/api';
import { sendSignInMail } from '@/auth';
import { useLanguage } from '@/i18n';

/** Not `confirmed` means that the mail may yet arrive, so its code needs somewhere to be typed. */
export type OnMailed = (address: string, confirmed: boolean) => void;

const mayStillArrive = (error: unknown) => failedBecause(error, 'mail_slow') || failedWith(error, 'timeout');

export function useSignInMail(onMailed: OnMailed) {
  const language = useLanguage();
  return useMutation({
    async mutationFn(address: string) {
      try {
        await sendSignInMail(address, language);
        onMailed(address, true);
      } catch (error) {
        if (!mayStillArrive(error)) throw error;
        onMailed(address, false);
      }
    },
  });
}
