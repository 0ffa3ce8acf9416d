import { ListGroup } from '../ui';
import TaskRow from './TaskRow';

const TaskList = ({ tasks, canLog }) =>
  tasks.length > 0 && (
    <ListGroup>
      {tasks.map(task => (
        <TaskRow key={`${task.plan.id}/${task.item.id}`} task={task} canLog={canLog} />
      ))}
    </ListGroup>
  );

export default TaskList;
