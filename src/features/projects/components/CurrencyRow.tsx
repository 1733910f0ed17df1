import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import { useSync } from '../../../shared/session/hooks';
import { ActionSheet, Icon, ListRow, withErrorToast } from '../../../shared/ui';
import type { ProjectView } from '../domain/projectView';

/** Hermes has no `Intl.DisplayNames`. The API takes any ISO 4217 code. */
const currencyNames: Record<string, string> = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  BRL: 'Brazilian real',
  DKK: 'Danish krone',
  INR: 'Indian rupee',
  JPY: 'Japanese yen',
  MXN: 'Mexican peso',
  NOK: 'Norwegian krone',
  PLN: 'Polish złoty',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
  AED: 'UAE dirham',
};

export function CurrencyRow({ project }: { project: ProjectView }) {
  const { api, puller } = useSync();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const saveCurrency = withErrorToast(async (currency: string) => {
    const path = { id: project.id };
    await unwrapReply(api.PATCH('/projects/{id}', { params: { path }, body: { currency } }));
    await puller.handleProjectEvent(project.id, ['project']);
  });
  return (
    <>
      <ListRow
        icon={Banknote}
        title="Currency"
        subtitle={currencyNames[project.currency] ?? project.currency}
        onPress={project.archived ? undefined : () => setIsSheetVisible(true)}
      />
      <ActionSheet
        title="Currency"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={Object.entries(currencyNames).map(([code, name]) => ({
          label: `${name} (${code})`,
          trailing: code === project.currency && <Icon icon={Check} color="link" />,
          onPress: () => saveCurrency(code),
        }))}
      />
    </>
  );
}
