import { useEffect, useState } from 'react';

import { useAdapters, useAuthState } from '@/hooks/app/contexts';
import { type Action, useAction } from '@/hooks/app/use-action';
import { readData } from '@/lib/api/client';

interface EmailSignIn {
  requestCode: (email: string) => Promise<unknown>;
  verifyCode: (email: string, code: string) => Promise<void>;
}

export function useEmailSignIn(): EmailSignIn {
  const { publicApi, signIn } = useAuthState();

  return {
    requestCode: (email) => publicApi.POST('/auth/email/start', { body: { email } }),
    async verifyCode(email, code) {
      await signIn(await readData(publicApi.POST('/auth/email/verify', { body: { email, code } })));
    },
  };
}

export function useAppleSignIn(): Action & { isAvailable: boolean } {
  const { appleSignIn } = useAdapters();
  const { publicApi, signIn } = useAuthState();
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    void appleSignIn.isAvailable().then(setIsAvailable);
  }, [appleSignIn]);

  const action = useAction(async () => {
    const body = await appleSignIn.requestCredential();
    if (body) await signIn(await readData(publicApi.POST('/auth/apple', { body })));
  });
  return { ...action, isAvailable };
}
