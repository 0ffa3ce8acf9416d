import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { ListGroup, Stack } from '../ui';
import PlanItemSummary from './PlanItemSummary';
import PrecautionsNotice from './PrecautionsNotice';

/** The read-only body of a plan or a template. */
const PlanContents = ({ precautions, items }) => (
  <Stack>
    <PrecautionsNotice text={precautions} />
    <ListGroup>
      {items.map(item => (
        <PlanItemSummary key={item.exerciseId} item={item} style={styles.item} />
      ))}
    </ListGroup>
  </Stack>
);

const styles = StyleSheet.create({
  item: { padding: SPACING.md },
});

export default PlanContents;
