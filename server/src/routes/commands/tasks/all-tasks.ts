import { copyDatabaseTask } from '../backup.ts';
import { cityTasks } from '../city-tasks.ts';
import { curatorTasks } from '../curator.ts';
import { checkDatabaseTask } from '../doctor.ts';
import { importTask } from '../import-task.ts';
import type { Task } from './task.ts';

/** What commands may ask a running server to do. */
export const ALL_TASKS: readonly Task[] = [
  ...curatorTasks,
  ...cityTasks,
  importTask,
  copyDatabaseTask,
  checkDatabaseTask,
];
