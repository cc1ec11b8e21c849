import { RowGroup } from './card';
import { ListRow, type RowContentProps } from './list-row';
import { openSheet } from './overlay-store';
import { Sheet } from './sheet';

export interface MenuItem extends RowContentProps {
  onPress: () => void;
}

/** Opens a list of actions. Choosing one closes the menu and runs it. */
export function openMenu(title: string, items: readonly MenuItem[]): void {
  void openSheet((close) => (
    <Sheet title={title}>
      <RowGroup>
        {items.map(({ onPress, ...contentProps }) => (
          <ListRow
            key={contentProps.title}
            {...contentProps}
            trailing={null}
            onPress={() => {
              close();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  ));
}
