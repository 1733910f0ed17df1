import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  Illustration,
  Screen,
  ScrollScreen,
  Text,
} from '../../../shared/ui';

const SCREEN_TITLE = 'Reset password';

interface ResetFormLayoutProps {
  title: string;
  message: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** A step of a password reset that takes input. */
export function ResetFormLayout({
  title,
  message,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: ResetFormLayoutProps) {
  return (
    <ScrollScreen
      header={<Header title={SCREEN_TITLE} />}
      footer={<Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />}
    >
      <View className="mb-6 items-center gap-2">
        <Illustration name="locked" />
        <Text role="heading" variant="title" className="mt-2 text-center">
          {title}
        </Text>
        <Text color="mutedText" className="max-w-xs text-center">
          {message}
        </Text>
      </View>
      {children}
    </ScrollScreen>
  );
}

/** A step of a password reset that reports the state of the e-mailed link. */
export function ResetStatusLayout(props: Omit<ComponentProps<typeof EmptyState>, 'illustration'>) {
  return (
    <Screen>
      <Header title={SCREEN_TITLE} />
      <EmptyState illustration="mail" {...props} />
    </Screen>
  );
}
