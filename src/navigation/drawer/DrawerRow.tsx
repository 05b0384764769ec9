import { ListRow, type ListRowProps } from '../../components/common/ListRow';

export function DrawerRow(props: ListRowProps): React.JSX.Element {
  return <ListRow hasChevron={false} {...props} />;
}
