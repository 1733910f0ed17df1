import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import type { Schemas, Task } from '../../../shared/api/types';
import { Icon } from '../../../shared/ui';
import { OptionPhoto } from './OptionPhoto';
import { OptionText } from './OptionText';

interface OptionListProps {
  task: Task;
  currency: string;
  options: Schemas['SelectionOption'][];
  chosenOptionId?: string;
  /** Omit it when the user cannot approve. */
  onChoose?: (optionId: string) => void;
}

export function OptionList({ task, currency, options, chosenOptionId, onChoose }: OptionListProps) {
  const hasPhotos = options.some(option => option.mediaId);
  return (
    <View role={onChoose ? 'radiogroup' : 'group'} aria-label="Options" className="gap-2">
      {options.map(option => {
        const isChosen = onChoose !== undefined && option.id === chosenOptionId;
        const text = (
          <View className="flex-1 justify-center px-3 py-2">
            <OptionText option={option} currency={currency} />
          </View>
        );
        return (
          <View
            key={option.id}
            className={`flex-row rounded-card bg-card ${isChosen ? 'border-2 border-link p-[7px]' : 'border border-border p-2'}`}
          >
            {hasPhotos && (
              <OptionPhoto
                projectId={task.projectId}
                option={option}
                galleryOptions={options}
                className="h-[78px] w-[30%]"
              />
            )}
            {onChoose ? (
              <Pressable
                role="radio"
                aria-checked={isChosen}
                onPress={() => onChoose(option.id)}
                className="min-h-11 flex-1 flex-row items-center pr-1.5 active:opacity-60"
              >
                {text}
                <Icon
                  icon={isChosen ? CircleCheck : Circle}
                  color={isChosen ? 'link' : 'outline'}
                  size={24}
                />
              </Pressable>
            ) : (
              text
            )}
          </View>
        );
      })}
    </View>
  );
}
