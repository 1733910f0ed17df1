import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { View } from 'react-native';
import type { Schemas, Task } from '../../../shared/api/types';
import { formatDateTime } from '../../../shared/format/dates';
import { Card, CardGroup, Icon, SectionLabel, Text } from '../../../shared/ui';
import { AttachmentList } from '../../attachments';
import type { ProjectView } from '../../projects';
import { formatDecisionTime } from '../domain/decisions';
import { getCurrentDecision } from '../domain/status';
import { ApprovedVersions } from './ApprovedVersions';
import { OptionPhoto } from './OptionPhoto';
import { OptionText } from './OptionText';

type Decision = Schemas['Decision'];

function formatApprover(decision: Decision, project: ProjectView): string {
  // The recorded name is empty until the server has the decision.
  return `Approved by ${decision.decidedByName || project.getPerson(decision.decidedBy).name}`;
}

/** The approval that completed a selection. */
export function CurrentDecision({
  project,
  decision,
}: {
  project: ProjectView;
  decision: Decision;
}) {
  return (
    <Card role="group" aria-label="Decision" className="mt-4">
      <View className="flex-row items-center gap-3 bg-success-tint px-3.5 py-3">
        <Icon icon={BadgeCheck} color="success" size={24} />
        <View className="flex-1">
          <Text weight="semibold" color="success">
            {formatApprover(decision, project)}
          </Text>
          <Text variant="secondary" color="success">
            {formatDecisionTime(decision)}
          </Text>
        </View>
      </View>
      <View className="p-3.5">
        {decision.mediaId ? (
          <OptionPhoto projectId={project.id} option={decision} className="mb-3 h-44" />
        ) : null}
        <OptionText option={decision} currency={project.currency} />
        <ApprovedVersions projectId={project.id} decision={decision} />
      </View>
    </Card>
  );
}

interface EarlierDecisionProps {
  project: ProjectView;
  decision: Decision;
  reopening: Schemas['Reopening'] | undefined;
}

/** A reopened approval, with the wording and the files that it was given for. */
function EarlierDecision({ project, decision, reopening }: EarlierDecisionProps) {
  const { title, notes, roomId, roomName, mediaIds } = decision;
  return (
    <View className="gap-3 p-3">
      <View className="flex-row gap-3">
        <OptionPhoto projectId={project.id} option={decision} className="h-14 w-14" />
        <View className="flex-1">
          <OptionText option={decision} currency={project.currency} />
          <Text variant="secondary" weight="medium" className="mt-1.5">
            {formatApprover(decision, project)}
          </Text>
          <Text variant="secondary" color="mutedText">
            {formatDecisionTime(decision)}
          </Text>
        </View>
      </View>
      <View className="border-l-2 border-border pl-3">
        <Text variant="secondary" weight="semibold">
          {[title, roomName ?? project.getLabelName(roomId)].filter(Boolean).join(' · ')}
        </Text>
        {notes ? (
          <Text variant="secondary" color="mutedText" selectable>
            {notes}
          </Text>
        ) : null}
        {mediaIds.length > 0 && (
          <View className="mt-2">
            <AttachmentList projectId={project.id} mediaIds={mediaIds} />
            <ApprovedVersions projectId={project.id} decision={decision} />
          </View>
        )}
      </View>
      {reopening && (
        <Text variant="secondary" color="mutedText">
          {`Reopened by ${reopening.reopenedByName} · ${formatDateTime(reopening.reopenedAt)}`}
        </Text>
      )}
    </View>
  );
}

/** The approvals that were reopened, newest first. */
export function EarlierDecisions({ project, task }: { project: ProjectView; task: Task }) {
  const decisions = task.decisions.filter(decision => decision !== getCurrentDecision(task));
  if (decisions.length === 0) return null;
  return (
    <View role="group" aria-label="Earlier decisions">
      <SectionLabel label="Earlier decisions" count={decisions.length} />
      <CardGroup>
        {decisions.reverse().map(decision => (
          <EarlierDecision
            key={decision.id}
            project={project}
            decision={decision}
            reopening={task.reopenings.find(({ decisionId }) => decisionId === decision.id)}
          />
        ))}
      </CardGroup>
    </View>
  );
}
