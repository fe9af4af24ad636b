import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Signing in and signing up are the same two steps: an address, then the code mailed to it. */
export function SignInScreen() {
  const [{ email, codeSent }, setProgress] = useState({ email: '', codeSent: false });

  return codeSent ? (
    <CodeStep email={email} onChangeEmail={() => setProgress({ email, codeSent: false })} />
  ) : (
    <EmailStep
      email={email}
      onCodeSent={(sentTo) => setProgress({ email: sentTo, codeSent: true })}
    />
  );
}
