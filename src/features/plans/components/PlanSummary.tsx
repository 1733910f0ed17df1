import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import History from 'lucide-react-native/icons/history';
import { Pressable, View } from 'react-native';
import type { Sheet } from '../../../shared/api/types';
import { formatSheetName } from '../../../shared/sheets/sheetNames';
import type { MediaRow } from '../../../shared/sync/collections';
import { Card, ListRow, Pill, Text } from '../../../shared/ui';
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
    <View className="gap-2 pb-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 items-start gap-1">
          <Text variant="secondary" color="mutedText">
            {formatVersionLine(plan)}
          </Text>
          <TeamOnlyBadge visibility={plan.visibility} />
        </View>
        <Pressable
          role="checkbox"
          aria-label="Keep on this phone"
          aria-checked={keptState !== 'none'}
          onPress={() => onSetKept(keptState === 'none')}
          className="min-h-11 max-w-[55%] justify-center active:opacity-60"
        >
          <Pill {...keepPills[keptState]} />
        </Pressable>
      </View>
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
