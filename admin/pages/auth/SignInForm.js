import { passwordSignInSchema } from '../../../functions/domain/accounts/schema';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { describeError } from '../../../src/utils/describeError';
import { useSignIn } from '../../api/credentials';
import { useConsoleSession } from '../../api/session';
import { Button, ErrorNotice, Notice } from '../../components/ui';
import { EmailField, PasswordField } from './AuthFields';

const SignInForm = ({ onForgotPassword }) => {
  const endReason = useConsoleSession(state => state.endReason);
  const signIn = useSignIn();
  const form = useSchemaForm(passwordSignInSchema);

  return (
    <form
      className="stack"
      noValidate
      onSubmit={form.handleSubmit(values => signIn.mutate(values))}
    >
      <h1>Sign in</h1>
      {endReason && !signIn.isPending && !signIn.error && (
        <Notice tone="attention">{describeError({ reason: endReason })}</Notice>
      )}
      <EmailField form={form} />
      <PasswordField form={form} />
      <ErrorNotice error={signIn.error} />
      <Button type="submit" label="Sign in" isLoading={signIn.isPending} />
      <Button
        variant="text"
        label="Forgot your password?"
        onClick={() => onForgotPassword(form.getValues('email'))}
      />
    </form>
  );
};

export default SignInForm;
