import ImageIcon from 'lucide-react-native/icons/image';
import { Image, View } from 'react-native';
import { useCachedFile } from '../../../shared/files/useCachedFile';
import { storagePaths } from '../../../shared/sync/keys';
import {
  Button,
  Card,
  EditorHeader,
  FieldError,
  FormField,
  ScrollScreen,
  SectionLabel,
  Text,
} from '../../../shared/ui';
import { useCompanyScreen } from '../hooks/useCompanyScreen';

/** Shows the logo on white in both themes, as paper and e-mails do. */
function CompanyLogo({ userId, route }: { userId: string; route: string }) {
  const { uri } = useCachedFile({ path: `${storagePaths.cache(userId)}${route}.png`, route });
  return (
    <View
      className="h-28 rounded-input border border-border p-4"
      style={{ backgroundColor: 'white' }}
    >
      {uri ? (
        <Image
          role="img"
          aria-label="Your logo"
          source={{ uri }}
          resizeMode="contain"
          style={{ flex: 1 }}
        />
      ) : null}
    </View>
  );
}

export function CompanyScreen() {
  const { user, form, submit, isLogoSaving, logoError, chooseLogo, removeLogo } =
    useCompanyScreen();
  const logoUrl = user.companyLogoUrl;
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title="Company"
          submitLabel="Save"
          isBusy={form.formState.isSubmitting}
          onSubmit={submit}
        />
      }
    >
      <FormField
        control={form.control}
        name="companyName"
        label="Company name"
        placeholder="e.g. Maple Builders"
        hint="It leads the PDFs, e-mails and job links of the projects that you run."
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FieldError message={form.formState.errors.root?.message} />
      <SectionLabel label="Logo" />
      <Card className="gap-3 p-3.5">
        {logoUrl ? (
          <CompanyLogo userId={user.id} route={logoUrl} />
        ) : (
          <Text color="mutedText">
            A wide or square picture on a white or clear background works best.
          </Text>
        )}
        <Button
          label={logoUrl ? 'Replace logo' : 'Choose a logo'}
          icon={ImageIcon}
          variant="secondary"
          size="compact"
          isBusy={isLogoSaving}
          onPress={chooseLogo}
        />
        {logoUrl ? (
          <Button
            label="Remove logo"
            variant="dangerLink"
            size="compact"
            isDisabled={isLogoSaving}
            onPress={removeLogo}
          />
        ) : null}
      </Card>
      <FieldError message={logoError} />
    </ScrollScreen>
  );
}
