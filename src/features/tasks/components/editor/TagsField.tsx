import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useCollection } from '../../../../shared/sync/hooks';
import { Chip, ChipGroup, FormField } from '../../../../shared/ui';
import { appendTags, listTags, suggestTags } from '../../domain/tags';
import { findTagError } from '../../domain/taskForm';
import type { TaskForm } from '../../hooks/useTaskForm';

export function TagsField({ projectId, form }: { projectId: string; form: TaskForm }) {
  const { rows } = useCollection(projectId, 'tasks');
  const knownTags = useMemo(() => listTags(rows), [rows]);
  const [tags, tagText] = useWatch({ control: form.control, name: ['tags', 'tagText'] });

  function addTags(text: string) {
    const nextTags = appendTags(tags, text);
    const message = findTagError(nextTags);
    if (message) return form.setError('tagText', { message });
    form.clearErrors('tagText');
    form.setValue('tags', nextTags);
    form.setValue('tagText', '');
  }

  function removeTag(tag: string) {
    form.clearErrors('tagText');
    form.setValue(
      'tags',
      tags.filter(other => other !== tag),
    );
  }

  return (
    <View className="mt-4 gap-1">
      <FormField
        control={form.control}
        name="tagText"
        label="Tags"
        placeholder="Add a tag"
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => addTags(tagText)}
      />
      <ChipGroup label="Chosen and suggested tags">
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
        {suggestTags(knownTags, tags, tagText).map(tag => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={`Add tag ${tag}`}
            icon={Plus}
            onPress={() => addTags(tag)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
