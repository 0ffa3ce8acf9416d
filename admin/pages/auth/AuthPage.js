import { useState } from 'react';
import Brand from '../../components/Brand';
import { Button } from '../../components/ui';
import InviteRedemptionForm from './InviteRedemptionForm';
import PasswordResetForm from './PasswordResetForm';
import SignInForm from './SignInForm';

const AuthPage = () => {
  const [step, setStep] = useState({ name: 'signIn' });
  return (
    <main className="auth-page">
      <Brand />
      <section className="card">
        {step.name === 'signIn' && (
          <SignInForm onForgotPassword={email => setStep({ name: 'passwordReset', email })} />
        )}
        {step.name === 'passwordReset' && <PasswordResetForm initialEmail={step.email} />}
        {step.name === 'invite' && <InviteRedemptionForm />}
      </section>
      {step.name === 'signIn' ? (
        <Button
          variant="text"
          label="I have an invite"
          onClick={() => setStep({ name: 'invite' })}
        />
      ) : (
        <Button
          variant="text"
          label="Back to sign in"
          onClick={() => setStep({ name: 'signIn' })}
        />
      )}
    </main>
  );
};

export default AuthPage;
