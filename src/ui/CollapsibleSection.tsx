import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CollapsibleSectionProps {
  title: string;
  /** Says what the section holds. */
  summary: string;
  isExpanded: boolean;
  onToggle: (isExpanded: boolean) => void;
  children: ReactNode;
}

export function CollapsibleSection({
  title,
  summary,
  isExpanded,
  onToggle,
  children,
}: CollapsibleSectionProps): ReactNode {
  return (
    <Column gap="lg">
      <Touchable
        accessibilityLabel={title}
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={() => onToggle(!isExpanded)}
      >
        <Row>
          <Column isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </Column>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
        </Row>
      </Touchable>
      {isExpanded && children}
    </Column>
  );
}
