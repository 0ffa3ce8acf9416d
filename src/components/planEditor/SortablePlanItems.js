import { useState } from 'react';
import Sortable from 'react-native-sortables';
import { moveItem, removeExercise } from '../../../functions/domain/plans/draft';
import { SIZES, SPACING } from '../../theme';
import PlanItemSheet from './PlanItemSheet';
import SortablePlanItem from './SortablePlanItem';

const getItemKey = item => item.exerciseId;

/** `scrollRef` is the animated ref of the enclosing ScrollView, which scrolls during a drag. */
const SortablePlanItems = ({ items, scrollRef, onChange }) => {
  const [editedItem, setEditedItem] = useState(null);

  const finishEditing = nextItems => {
    onChange(nextItems);
    setEditedItem(null);
  };

  const saveItem = savedItem =>
    finishEditing(items.map(item => (item.exerciseId === savedItem.exerciseId ? savedItem : item)));

  const renderItem = ({ item, index }) => (
    <SortablePlanItem
      item={item}
      index={index}
      itemCount={items.length}
      onEdit={setEditedItem}
      onMove={(fromIndex, toIndex) => onChange(moveItem(items, fromIndex, toIndex))}
    />
  );

  return (
    <>
      <Sortable.Grid
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        rowGap={SPACING.sm}
        customHandle
        dragActivationDelay={0}
        // Activation takes a frame; the default offset of 5 would cancel a fast drag.
        dragActivationFailOffset={SIZES.touchTarget}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        overDrag="vertical"
        scrollableRef={scrollRef}
        onDragEnd={({ data }) => onChange(data)}
      />
      {editedItem && (
        <PlanItemSheet
          item={editedItem}
          onSave={saveItem}
          onRemove={() => finishEditing(removeExercise(items, editedItem.exerciseId))}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
};

export default SortablePlanItems;
