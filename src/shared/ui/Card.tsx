import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, Children, Fragment, type ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { formatNumber } from '../format/text';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme';

export function Card({ className = '', ...props }: ViewProps) {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-card ${className}`}
      {...props}
    />
  );
}

/** A card that separates its children with lines. */
export function CardGroup({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="h-px bg-border" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function getSegmentClassName(isFirst: boolean, isLast: boolean): string {
  return `overflow-hidden border-x border-b border-border bg-card ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card' : ''}`;
}

/** One row of a virtualized list whose rows together look like a card. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  return <View className={getSegmentClassName(isFirst, isLast)}>{children}</View>;
}

export const SectionLabel = memo(function SectionLabel({
  label,
  count,
  color = 'mutedText',
}: {
  label: string;
  count?: number;
  color?: ColorName;
}) {
  return (
    <Text
      role="heading"
      variant="label"
      color={color}
      className="mb-2 mt-5 px-0.5 uppercase tracking-[0.6px]"
    >
      {count === undefined ? label : `${label} · ${formatNumber(count)}`}
    </Text>
  );
});

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps) {
  const className = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5';
  const content = (
    <>
      {icon ? <Icon icon={icon} color={isDestructive ? 'danger' : 'mutedText'} /> : leading}
      <View className="flex-1">
        <Text weight="medium" color={isDestructive ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="mutedText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} color="mutedText" size={18} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${className} active:bg-muted`}>
      {content}
    </Pressable>
  );
}
