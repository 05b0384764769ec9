import React from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  isOpen?: boolean;
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): React.JSX.Element {
  return (
    <Sheet {...sheetProps}>
      <View>
        <RowGroup>
          {actions.map(({ label, icon, description, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              icon={icon}
              color={isDestructive ? 'error' : 'foreground'}
              hasChevron={false}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
