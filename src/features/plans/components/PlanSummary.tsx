import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import History from 'lucide-react-native/icons/history';
import { Pressable, View } from 'react-native';
import type { Sheet } from '../../../shared/api/types';
import { formatSheetName } from '../../../shared/sheets/sheetNames';
import type { MediaRow } from '../../../shared/sync/collections';
import { Card, ListRow, Pill, Text } from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import { FileStatusText, useFileStatus, useKeptState } from '../../documents';
import { TeamOnlyBadge } from '../../projects';
import { formatVersionLine } from '../domain/planRows';

const keepPills = {
  none: { icon: CircleArrowDown, label: 'Keep on phone', tone: 'info' },
  waiting: { icon: CloudDownload, label: 'Not on phone yet', tone: 'warning' },
  kept: { icon: CircleCheck, label: 'On this phone', tone: 'success' },
} as const;

interface PlanSummaryProps {
  plan: MediaRow;
  lastSheet: Sheet | undefined;
  onSetKept: (isKept: boolean) => void;
  onOpenSheet: (sheet: Sheet) => void;
}

/** The version, whether the plan is kept on the phone, and the way back to the last sheet. */
export function PlanSummary({ plan, lastSheet, onSetKept, onOpenSheet }: PlanSummaryProps) {
  const keptState = useKeptState(plan);
  const status = useFileStatus(plan.id);
  return (
    <View className="gap-3 pb-3">
      <View className="-mb-3 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="secondary" color="mutedText">
          {formatVersionLine(plan)}
        </Text>
        <TeamOnlyBadge visibility={plan.visibility} />
        <Pressable
          role="checkbox"
          aria-label="Keep on this phone"
          aria-checked={keptState !== 'none'}
          onPress={() => onSetKept(keptState === 'none')}
          className="min-h-11 max-w-full justify-center active:opacity-60"
        >
          <Pill {...keepPills[keptState]} />
        </Pressable>
      </View>
      {plan.versionNote && <Text variant="secondary">{`“${plan.versionNote}”`}</Text>}
      {plan.sheetSet?.status === 'pending' && (
        <Notice
          icon={History}
          tone="warning"
          message={`These sheets are out of date. Version ${plan.versionNumber} is being prepared.`}
        />
      )}
      {status && <FileStatusText status={status} />}
      {lastSheet && (
        <Card>
          <ListRow
            icon={History}
            title={`Back to ${formatSheetName(lastSheet)}`}
            onPress={() => onOpenSheet(lastSheet)}
          />
        </Card>
      )}
    </View>
  );
}
