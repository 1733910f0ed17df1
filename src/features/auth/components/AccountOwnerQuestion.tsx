import { formatCount } from '../../../shared/format/text';
import { Button } from '../../../shared/ui';
import { ResetStatusLayout } from './ResetLayouts';

interface AccountOwnerQuestionProps {
  account: { name: string; projectCount: number };
  onAnswer: (isOwnAccount: boolean) => void;
}

/** Precedes the reset of an unconfirmed account, which a stranger may have created. */
export function AccountOwnerQuestion({ account, onAnswer }: AccountOwnerQuestionProps) {
  return (
    <ResetStatusLayout
      title="Is this your account?"
      message={`It has the name “${account.name}” and ${formatCount(account.projectCount, 'project')}. It uses your e-mail, but never confirmed it.`}
    >
      <Button label="Yes, it's mine" onPress={() => onAnswer(true)} />
      <Button label="No, start a new account" variant="link" onPress={() => onAnswer(false)} />
    </ResetStatusLayout>
  );
}
