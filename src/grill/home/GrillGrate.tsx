import { useStore } from '../../core/Store';
import { Grate } from '../grate/Grate';
import { useGrill } from '../Grill';
import { isRunning } from '../timer/ItemTimer';
import { DraggableCards } from './DraggableCards';
import { EmptyGrate } from './EmptyGrate';

/** The grate with the real items on it. */
export function GrillGrate() {
  const items = useStore(useGrill().items);
  return (
    <Grate itemCount={items.filter(isRunning).length}>
      {(size) =>
        items.length === 0 ? (
          <EmptyGrate size={size} />
        ) : (
          <DraggableCards items={items} grateSize={size} />
        )
      }
    </Grate>
  );
}
