import { View } from 'react-native';
import {
  Avatar,
  BottomSheet,
  Button,
  CardGroup,
  FieldError,
  FormField,
  ListRow,
  Text,
} from '../../../shared/ui';
import { createContactValues } from '../domain/contactForm';
import { useContactForm, type ContactFormOptions } from '../hooks/useContactForm';

interface ContactFormSheetProps extends ContactFormOptions {
  onClose: () => void;
}

/** Adds or edits a person who has no account. */
export function ContactFormSheet({ onClose, onSaved, ...options }: ContactFormSheetProps) {
  const { contact, isVisible } = options;
  const { form, suggestions, submit } = useContactForm({
    ...options,
    onSaved: savedContact => {
      onClose();
      onSaved(savedContact);
    },
  });
  const { control, formState } = form;
  return (
    <BottomSheet
      title={contact ? 'Edit contact' : 'Add a trade'}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <FieldError message={formState.errors.root?.message} />
          <Button
            label={contact ? 'Save' : 'Add to project'}
            isBusy={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <View className="gap-4">
        {!contact && (
          <Text variant="secondary" color="mutedText">
            They need no account. You can assign them work right away.
          </Text>
        )}
        <FormField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('trade')}
        />
        {suggestions.length > 0 && (
          <CardGroup>
            {suggestions.map(suggestion => (
              <ListRow
                key={suggestion.id}
                leading={<Avatar person={{ name: suggestion.name, avatarUrl: null }} />}
                title={suggestion.name}
                subtitle={`${suggestion.trade ?? 'Contact'} on ${suggestion.projectName}`}
                trailing={
                  <Text weight="semibold" color="link">
                    Use
                  </Text>
                }
                onPress={() => form.reset(createContactValues(suggestion))}
              />
            ))}
          </CardGroup>
        )}
        <FormField
          control={control}
          name="trade"
          label="Trade (optional)"
          placeholder="Tile, plumbing, electrical…"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormField
          control={control}
          name="phone"
          label="Phone (optional)"
          keyboardType="phone-pad"
        />
        <FormField
          control={control}
          name="email"
          label="E-mail (optional)"
          hint="With an address, we e-mail them their dates and reminders."
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      </View>
    </BottomSheet>
  );
}
