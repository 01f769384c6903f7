import { ArrowDown, ArrowUp, X } from "lucide-react";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/button";

interface OrderButtonsProps {
  itemLabel: string;
  index: number;
  itemCount: number;
  onMove: (index: number, newIndex: number) => void;
  onRemove: (index: number) => void;
}

export function OrderButtons(props: OrderButtonsProps): ReactElement {
  const { itemLabel, index, itemCount, onMove, onRemove } = props;
  const isFirst = index === 0;
  const isLast = index === itemCount - 1;
  // A disabled button would lose the keyboard focus when its item reaches the end of the list.
  return (
    <div className="flex">
      <IconButton
        icon={ArrowUp}
        label={`Move ${itemLabel} up`}
        aria-disabled={isFirst}
        onClick={isFirst ? undefined : () => onMove(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={`Move ${itemLabel} down`}
        aria-disabled={isLast}
        onClick={isLast ? undefined : () => onMove(index, index + 1)}
      />
      <IconButton icon={X} label={`Remove ${itemLabel}`} onClick={() => onRemove(index)} />
    </div>
  );
}
