import Crop from 'lucide-react-native/icons/crop';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scaling from 'lucide-react-native/icons/scaling';
import { Pressable, View } from 'react-native';
import { Text, type IconComponent } from '../../../../shared/ui';
import palette from '../../../../shared/ui/palette.json';
import { rotateEdit } from '../../domain/photoEdit';
import type { ChangeEdit, EditorPanel, EditorTools } from '../../hooks/useEditorTools';
import { useIsLandscape } from '../../hooks/useIsLandscape';

interface ToolButtonProps {
  icon: IconComponent;
  label: string;
  /** Undefined for a tool that acts at once and has no panel. */
  isOpen?: boolean;
  onPress: () => void;
}

function ToolButton({ icon: Glyph, label, isOpen, onPress }: ToolButtonProps) {
  const color = isOpen ? palette.dark.link : palette.dark.nightMuted;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isOpen}
      onPress={() => onPress()}
      className="min-h-11 flex-1 items-center justify-center gap-1 active:opacity-60"
    >
      <View aria-hidden>
        <Glyph color={color} size={24} />
      </View>
      <Text
        variant="label"
        weight={isOpen ? 'semibold' : 'normal'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function EditorToolbar({
  tools,
  changeEdit,
}: {
  tools: EditorTools;
  changeEdit: ChangeEdit;
}) {
  const getPanelProps = (panel: EditorPanel) => ({
    isOpen: tools.panel === panel,
    onPress: () => tools.openPanel(panel),
  });
  return (
    <View className={useIsLandscape() ? 'w-[72px] pb-2' : 'h-16 flex-row'}>
      <ToolButton icon={Crop} label="Crop" {...getPanelProps('crop')} />
      <ToolButton icon={RotateCw} label="Rotate" onPress={() => changeEdit(rotateEdit)} />
      <ToolButton icon={Scaling} label="Size" {...getPanelProps('size')} />
      <ToolButton icon={PenLine} label="Mark up" {...getPanelProps('markup')} />
    </View>
  );
}
