import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { useCollection } from '../../../../shared/sync/hooks';
import { Chip, FieldError, Text, TextInput } from '../../../../shared/ui';
import { appendTags, findTagError, listTags, suggestTags } from '../../domain/tags';
import type { TaskForm } from '../../hooks/useTaskForm';

/** The chosen tags with their input. Suggestions are above it, where no keyboard covers them. */
export function TagsField({ projectId, form }: { projectId: string; form: TaskForm }) {
  const { rows } = useCollection(projectId, 'tasks');
  const knownTags = useMemo(() => listTags(rows), [rows]);
  const tags = useWatch({ control: form.control, name: 'tags' });
  const {
    field: { ref, value: tagText, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'tagText' });

  function addTags(text: string) {
    const nextTags = appendTags(tags, text);
    const message = findTagError(nextTags);
    if (message) return form.setError('tagText', { message });
    form.clearErrors('tagText');
    form.setValue('tags', nextTags);
    onChange('');
  }

  function removeTag(tag: string) {
    form.clearErrors('tagText');
    form.setValue(
      'tags',
      tags.filter(other => other !== tag),
    );
  }

  return (
    <View className="mt-3">
      <View className="mb-0.5 min-h-11 flex-row items-center gap-3">
        <Text variant="secondary" weight="semibold">
          Tags
        </Text>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mr-4"
          contentContainerClassName="gap-2 pr-4"
        >
          {suggestTags(knownTags, tags, tagText).map(tag => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={`Add tag ${tag}`}
              icon={Plus}
              onPress={() => addTags(tag)}
            />
          ))}
        </ScrollView>
      </View>
      <View
        className={`flex-row flex-wrap items-center gap-x-1.5 rounded-input border bg-card px-2 py-0.5 ${error ? 'border-danger' : 'border-border'}`}
      >
        {tags.map(tag => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={`Remove tag ${tag}`}
            trailingIcon={X}
            isSelected
            onPress={() => removeTag(tag)}
          />
        ))}
        <TextInput
          ref={ref}
          label="Tags"
          placeholder="Add a tag"
          value={tagText}
          onChangeText={onChange}
          onBlur={onBlur}
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={() => addTags(tagText)}
          className="min-h-11 w-28 grow px-1.5 text-[15px]"
        />
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}
