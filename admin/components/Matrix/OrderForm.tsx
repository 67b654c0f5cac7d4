import {
  type Announcements,
  closestCenter,
  DndContext,
  type DragEndEvent,
  KeyboardSensor,
  PointerSensor,
  type UniqueIdentifier,
  useSensor,
  useSensors,
} from "@dnd-kit/core"
import {
  SortableContext,
  sortableKeyboardCoordinates,
  useSortable,
  verticalListSortingStrategy,
} from "@dnd-kit/sortable"
import { CSS } from "@dnd-kit/utilities"
import { Text } from "@mantine/core"
import { useForm } from "@mantine/form"
import { mdiDragVertical } from "@mdi/js"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { DialogForm } from "../DialogForm"
import { Icon } from "../Icon"
import classes from "./OrderForm.module.css"

interface OrderItem {
  id: string
  name: string
}

function SortableItem({ id, name }: OrderItem): ReactElement {
  const { attributes, listeners, setNodeRef, transform, transition } =
    useSortable({ id })
  return (
    <div
      ref={setNodeRef}
      className={classes.item}
      style={{
        transform: CSS.Translate.toString(transform && { ...transform, x: 0 }),
        transition,
      }}
      // Escape cancels the move instead of closing the dialog.
      data-mantine-stop-propagation={attributes["aria-pressed"]}
      {...attributes}
      {...listeners}
    >
      <Icon path={mdiDragVertical} size={20} />
      <Text fw={500} truncate>
        {name}
      </Text>
    </div>
  )
}

interface OrderFormProps {
  description: string
  items: OrderItem[]
  onSubmit: (ids: string[]) => Promise<unknown>
}

export function OrderForm({
  description,
  items: initialItems,
  onSubmit,
}: OrderFormProps): ReactElement {
  const { t } = useTranslation()
  const form = useForm({ initialValues: { items: initialItems } })
  const { items } = form.values
  const sensors = useSensors(
    useSensor(PointerSensor),
    useSensor(KeyboardSensor, {
      coordinateGetter: sortableKeyboardCoordinates,
    }),
  )

  function getItemIndex(itemId: UniqueIdentifier): number {
    return items.findIndex(({ id }) => id === itemId)
  }

  function moveItem({ active, over }: DragEndEvent): void {
    if (!over) return
    form.reorderListItem("items", {
      from: getItemIndex(active.id),
      to: getItemIndex(over.id),
    })
  }

  function describePosition({
    active,
    over,
  }: Pick<DragEndEvent, "active" | "over">): string {
    return t("order.position", {
      name: items[getItemIndex(active.id)]?.name,
      position: getItemIndex((over ?? active).id) + 1,
      total: items.length,
    })
  }

  const announcements: Announcements = {
    onDragStart: () => undefined,
    onDragOver: describePosition,
    onDragEnd: describePosition,
    onDragCancel: ({ active }) => describePosition({ active, over: null }),
  }

  return (
    <DialogForm
      form={form}
      submitLabel={t("order.save")}
      onSubmit={(values) => onSubmit(values.items.map(({ id }) => id))}
    >
      <Text>
        {description} {t("order.instructions")}
      </Text>
      <DndContext
        sensors={sensors}
        collisionDetection={closestCenter}
        accessibility={{
          announcements,
          screenReaderInstructions: { draggable: t("order.instructions") },
        }}
        onDragEnd={moveItem}
      >
        <SortableContext items={items} strategy={verticalListSortingStrategy}>
          <div className={classes.list}>
            {items.map(({ id, name }) => (
              <SortableItem key={id} id={id} name={name} />
            ))}
          </div>
        </SortableContext>
      </DndContext>
    </DialogForm>
  )
}
