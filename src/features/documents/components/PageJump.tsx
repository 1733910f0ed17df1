import { zodResolver } from '@hookform/resolvers/zod';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { z } from 'zod';
import { Button, FormField, Icon, Text } from '../../../shared/ui';
import { FormSheet } from './FormSheet';
import { PositionBadge } from './PositionBadge';

function createPageSchema(pageCount: number) {
  const isPageNumber = (text: string) =>
    /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= pageCount;
  return z.object({
    page: z.string().trim().refine(isPageNumber, `Enter a page from 1 to ${pageCount}.`),
  });
}

interface PageJumpProps {
  pageNumber: number;
  pageCount: number;
  onJump: (pageNumber: number) => void;
}

/** Shows the position in a PDF, and asks for a page when it is pressed. */
export function PageJump({ pageNumber, pageCount, onJump }: PageJumpProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(createPageSchema(pageCount)),
    defaultValues: { page: '' },
  });
  const handleSubmit = form.handleSubmit(({ page }) => {
    setIsSheetVisible(false);
    onJump(Number(page));
  });
  const submit = () => void handleSubmit();
  if (pageCount === 1) return <PositionBadge position={1} count={1} />;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Page ${pageNumber} of ${pageCount}. Go to page`}
        onPress={() => setIsSheetVisible(true)}
        className="absolute right-3 top-1 min-h-11 justify-center active:opacity-70"
      >
        <View className="flex-row items-center gap-1 rounded-full bg-night-raised py-1.5 pl-3 pr-2">
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.4}>
            {`${pageNumber} of ${pageCount}`}
          </Text>
          <Icon icon={ChevronsUpDown} color="onPrimary" size={14} />
        </View>
      </Pressable>
      <FormSheet
        title="Go to page"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onHidden={() => form.reset()}
        footer={<Button label="Go" onPress={submit} />}
      >
        <View className="pt-2">
          <FormField
            control={form.control}
            name="page"
            label="Page"
            placeholder={`1 to ${pageCount}`}
            keyboardType="number-pad"
            autoFocus
            onSubmitEditing={submit}
          />
        </View>
      </FormSheet>
    </>
  );
}
