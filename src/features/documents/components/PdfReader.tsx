import { useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { PdfViewHandle } from '../../../shared/ports/pdfView';
import { useServices } from '../../../shared/ports/services';
import { Button, EmptyState, Illustration, Text, TextField } from '../../../shared/ui';
import { PageJump } from './PageJump';

interface PasswordPromptProps {
  /** The last incorrect password, if any was submitted. */
  wrongPassword: string | undefined;
  onSubmit: (password: string) => void;
}

function PasswordPrompt({ wrongPassword, onSubmit }: PasswordPromptProps) {
  const [password, setPassword] = useState(wrongPassword ?? '');
  return (
    <KeyboardAwareScrollView
      bottomOffset={96}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 24 }}
    >
      <View className="w-full max-w-xs gap-4 self-center">
        <View className="items-center gap-4">
          <Illustration name="locked" />
          <Text role="heading" variant="title" className="text-center">
            This PDF has a password
          </Text>
        </View>
        <TextField
          label="PDF password"
          isPassword
          value={password}
          error={password === wrongPassword ? "That password doesn't open this file." : undefined}
          returnKeyType="go"
          onChangeText={setPassword}
          onSubmitEditing={() => onSubmit(password)}
        />
        <Button label="Unlock" onPress={() => onSubmit(password)} />
      </View>
    </KeyboardAwareScrollView>
  );
}

interface PdfReaderProps {
  uri: string;
  initialPageNumber?: number;
  onOpenInApp: () => void;
  /** Absent for a file that is not uploaded yet. */
  onDownloadAgain?: () => void;
}

export function PdfReader({
  uri,
  initialPageNumber,
  onOpenInApp,
  onDownloadAgain,
}: PdfReaderProps) {
  const view = useRef<PdfViewHandle>(null);
  const { PdfView } = useServices();
  const [state, setState] = useState<'readable' | 'locked' | 'damaged'>('readable');
  const [password, setPassword] = useState<string>();
  const [pageCount, setPageCount] = useState<number>();
  const [pageNumber, setPageNumber] = useState(initialPageNumber ?? 1);

  function unlock(newPassword: string) {
    setPassword(newPassword);
    setState('readable');
  }

  if (state === 'locked') return <PasswordPrompt wrongPassword={password} onSubmit={unlock} />;
  if (state === 'damaged') {
    return (
      <EmptyState
        illustration="error"
        title="Couldn't show this PDF"
        message="The file may be damaged. Another app might still open it."
      >
        <Button label="Open in another app" onPress={onOpenInApp} />
        {onDownloadAgain && (
          <Button label="Download again" variant="secondary" onPress={onDownloadAgain} />
        )}
      </EmptyState>
    );
  }
  return (
    <View className="flex-1 bg-muted">
      <PdfView
        ref={view}
        uri={uri}
        initialPageNumber={initialPageNumber}
        password={password}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onPasswordRequired={() => setState('locked')}
        onError={() => setState('damaged')}
      />
      {pageCount !== undefined && (
        <PageJump
          pageNumber={pageNumber}
          pageCount={pageCount}
          onJump={target => view.current?.showPage(target)}
        />
      )}
    </View>
  );
}
