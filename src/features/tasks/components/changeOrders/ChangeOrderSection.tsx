import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { formatPrice } from '../../../../shared/money/amounts';
import { useCurrentUser } from '../../../../shared/session/hooks';
import type { TaskRow } from '../../../../shared/sync/collections';
import { Button, FieldError, FormField } from '../../../../shared/ui';
import { Notice } from '../../../../shared/ui/Notice';
import { AttachmentList } from '../../../attachments';
import type { ProjectView } from '../../../projects';
import { formatAwaitedAnswer } from '../../domain/changeOrders';
import type { ChangeOrderAnswer } from '../../hooks/useChangeOrderAnswer';
import { ApprovedVersions } from '../ApprovedVersions';
import { Outcome } from '../Outcome';
import { AnswerRecord } from './AnswerRecord';
import { AnswerSheet } from './AnswerSheet';
import { MoveOffer } from './MoveOffer';
import { PriceTable } from './PriceTable';

interface ChangeOrderProps {
  project: ProjectView;
  task: TaskRow;
  answer: ChangeOrderAnswer;
}

function Signature({ answer }: { answer: ChangeOrderAnswer }) {
  const { control, formState } = answer.signatureForm;
  return (
    <View className="mt-4">
      <FormField
        control={control}
        name="signedName"
        label="Type your name to sign"
        placeholder={useCurrentUser().name}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FieldError message={formState.errors.root?.message} />
    </View>
  );
}

/** The files, price and time of a change order, with its signature field or its answer. */
export function ChangeOrderSection({ project, task, answer }: ChangeOrderProps) {
  const [decision] = task.decisions;
  const isSigning = answer.isAnswerable && !answer.isInPerson;
  const isMoveOffered =
    decision?.answer === 'approved' && task.addedDayCount > 0 && project.can('writeChangeOrder');
  return (
    <>
      {decision && (
        <Outcome>
          <AnswerRecord project={project} decision={decision} />
        </Outcome>
      )}
      {isMoveOffered && <MoveOffer project={project} task={task} />}
      {task.mediaIds.length > 0 && (
        <View className="mt-3">
          <AttachmentList projectId={project.id} mediaIds={task.mediaIds} isCompact />
          {decision && <ApprovedVersions projectId={project.id} decision={decision} />}
        </View>
      )}
      <PriceTable project={project} task={task} />
      {isSigning && <Signature answer={answer} />}
      {!decision && !isSigning && (
        <Notice icon={Hourglass} message={formatAwaitedAnswer(task, project)} className="mt-3" />
      )}
      <AnswerSheet answer={answer} />
    </>
  );
}

/** The footer of a change order that the user can answer. */
export function AnswerButtons({ project, task, answer }: ChangeOrderProps) {
  if (answer.isInPerson)
    return (
      <Button
        label="Record an answer given in person"
        variant="secondary"
        onPress={answer.openSheet}
      />
    );
  return (
    <View className="flex-row gap-2">
      <Button label="Decline" variant="secondary" onPress={answer.openSheet} />
      <Button
        label={`Approve ${formatPrice(task.priceCents ?? 0, project.currency)}`}
        className="flex-1"
        isBusy={answer.signatureForm.formState.isSubmitting}
        onPress={answer.sign}
      />
    </View>
  );
}
