import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Pencil from 'lucide-react-native/icons/pencil';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Type from 'lucide-react-native/icons/type';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../../shared/ui';
import { MARKUP_COLORS } from '../../domain/markup';
import {
  CROP_RATIOS,
  MAX_SIDES,
  setRatio,
  type CropRatio,
  type PhotoEdit,
} from '../../domain/photoEdit';
import type { ChangeEdit, EditorTools } from '../../hooks/useEditorTools';
import { DarkChip } from '../DarkChip';

const MARKUP_TOOLS = [
  { tool: 'arrow', label: 'Arrow', icon: ArrowUpRight },
  { tool: 'circle', label: 'Circle', icon: Circle },
  { tool: 'pen', label: 'Pen', icon: Pencil },
  { tool: 'text', label: 'Text', icon: Type },
] as const;

interface EditorOptionsProps {
  edit: PhotoEdit;
  tools: EditorTools;
  lockedRatio?: CropRatio;
  changeEdit: ChangeEdit;
}

function OptionRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap justify-center gap-x-2">
      {children}
    </View>
  );
}

function formatRatio(ratio: CropRatio, isPortrait: boolean): string {
  if (ratio === 'free') return 'Free';
  return isPortrait ? ratio.split(':').reverse().join(':') : ratio;
}

function CropOptions({ edit, lockedRatio, changeEdit }: EditorOptionsProps) {
  return (
    <OptionRow label="Crop shape">
      {(lockedRatio ? [lockedRatio] : CROP_RATIOS).map(ratio => (
        <DarkChip
          key={ratio}
          label={formatRatio(ratio, edit.isPortrait)}
          isSelected={edit.ratio === ratio}
          onPress={() => changeEdit(current => setRatio(current, ratio))}
        />
      ))}
      {!lockedRatio && (
        <DarkChip
          role="switch"
          label="Portrait"
          icon={RectangleVertical}
          isSelected={edit.isPortrait}
          onPress={() => changeEdit(current => setRatio(current, current.ratio, !edit.isPortrait))}
        />
      )}
    </OptionRow>
  );
}

function SizeOptions({ edit, changeEdit }: EditorOptionsProps) {
  return (
    <OptionRow label="Longest side">
      {MAX_SIDES.map(maxSide => (
        <DarkChip
          key={String(maxSide)}
          label={maxSide?.toLocaleString('en-US') ?? 'Original'}
          isSelected={edit.maxSide === maxSide}
          onPress={() => changeEdit(current => ({ ...current, maxSide }))}
        />
      ))}
    </OptionRow>
  );
}

function MarkupOptions({ edit, tools }: EditorOptionsProps) {
  return (
    <>
      <OptionRow label="Markup tool">
        {MARKUP_TOOLS.map(({ tool, label, icon }) => (
          <DarkChip
            key={tool}
            label={label}
            icon={icon}
            isSelected={tools.markupTool === tool}
            onPress={() => tools.selectMarkupTool(tool)}
          />
        ))}
        <DarkChip
          role="button"
          label="Undo"
          icon={Undo}
          isDisabled={edit.marks.length === 0}
          onPress={tools.undoMark}
        />
      </OptionRow>
      <OptionRow label="Markup color">
        {Object.entries(MARKUP_COLORS).map(([name, color]) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={tools.color === color}
            onPress={() => tools.selectColor(color)}
            className="h-11 w-11 items-center justify-center active:opacity-70"
          >
            <View
              className="h-7 w-7 items-center justify-center rounded-full"
              style={{ backgroundColor: color }}
            >
              {tools.color === color && <Icon icon={Check} color="night" size={18} />}
            </View>
          </Pressable>
        ))}
      </OptionRow>
    </>
  );
}

const PANELS = { crop: CropOptions, size: SizeOptions, markup: MarkupOptions };

/** The choices of the open panel. */
export function EditorOptions(props: EditorOptionsProps) {
  const Options = PANELS[props.tools.panel];
  return <Options {...props} />;
}
