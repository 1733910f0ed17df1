import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { formatCount } from '../../../shared/format/text';
import { Avatar, CardGroup, IconTile, ListRow, SectionLabel } from '../../../shared/ui';
import { PersonPicker } from '../../contacts';
import type { ProjectView } from '../../projects';
import { CLIENT_TRADE, MANAGER_TRADE } from '../domain/template';

const NO_ONE_LABEL = 'Decide later';

interface TradeListProps {
  project: ProjectView;
  trades: { trade: string; taskCount: number; assigneeId: string | null }[];
  onChange: (trade: string, assigneeId: string | null) => void;
}

/** Asks once per trade who does its work. */
export function TradeList({ project, trades, onChange }: TradeListProps) {
  // The trade outlives `isVisible`, because the picker reports its choice after it has closed.
  const [picker, setPicker] = useState({ isVisible: false, trade: '' });
  if (trades.length === 0) return null;
  return (
    <>
      <SectionLabel label="Who does the work" />
      <CardGroup>
        {trades.map(({ trade, taskCount, assigneeId }) => {
          const assignee = assigneeId ? project.getPerson(assigneeId) : undefined;
          return (
            <ListRow
              key={trade}
              leading={
                assignee ? (
                  <Avatar person={assignee} />
                ) : (
                  <IconTile icon={UserRound} tone="neutral" className="h-9 w-9 rounded-full" />
                )
              }
              title={trade}
              subtitle={`${assignee?.name ?? NO_ONE_LABEL} · ${formatCount(taskCount, 'task')}`}
              onPress={() => setPicker({ isVisible: true, trade })}
            />
          );
        })}
      </CardGroup>
      <PersonPicker
        project={project}
        title={picker.trade}
        trade={[CLIENT_TRADE, MANAGER_TRADE].includes(picker.trade) ? undefined : picker.trade}
        value={trades.find(({ trade }) => trade === picker.trade)?.assigneeId ?? null}
        emptyLabel={NO_ONE_LABEL}
        isVisible={picker.isVisible}
        onChange={assigneeId => onChange(picker.trade, assigneeId)}
        onClose={() => setPicker({ ...picker, isVisible: false })}
      />
    </>
  );
}
