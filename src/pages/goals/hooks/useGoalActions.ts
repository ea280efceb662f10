import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { isGoalOngoing } from "@/domain/goals/goal-progress";
import type { Goal } from "@/domain/records/goal";
import type { RecordPatch } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { deleteGoal, insertGoal, updateGoal } from "@/lib/database/repositories/goal-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { useToday } from "@/shared/hooks/useToday";
import type { GoalFields } from "../form/goal-schema";
import { useGoalGate } from "./useGoalGate";

type GoalWrite = (db: Database) => Promise<void>;

type GoalActions = {
  isPending: boolean;
  createGoal: (fields: GoalFields) => Promise<void>;
  changeGoal: (goal: Goal, patch: RecordPatch<Goal>) => Promise<void>;
  removeGoal: (goal: Goal) => Promise<void>;
};

/** The editor's writes. One that adds an ongoing goal is subject to the free limit. */
export const useGoalActions = (onWritten: () => void): GoalActions => {
  const today = useToday();
  const requireGoalCapacity = useGoalGate();
  const mutation = useLocalMutation((db, write: GoalWrite) => write(db));
  // Stays set after a successful write, because the editor accepts presses while it slides away.
  const isLockedRef = useRef(false);

  const releaseLock = (): void => {
    isLockedRef.current = false;
  };

  const runWrite = async (write: GoalWrite, needsCapacity = false): Promise<void> => {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    if (needsCapacity && !(await requireGoalCapacity())) {
      releaseLock();
      return;
    }
    mutation.mutate(write, { onSuccess: onWritten, onError: releaseLock });
  };

  return {
    isPending: mutation.isPending,
    createGoal: (fields) => {
      const goal = {
        ...fields,
        id: randomUUID(),
        archivedAt: null,
        createdAt: new Date().toISOString(),
      };
      return runWrite((db) => insertGoal(db, goal), isGoalOngoing(goal, today));
    },
    changeGoal: (goal, patch) => {
      const isResuming = !isGoalOngoing(goal, today) && isGoalOngoing({ ...goal, ...patch }, today);
      return runWrite((db) => updateGoal(db, goal.id, patch), isResuming);
    },
    removeGoal: (goal) => runWrite((db) => deleteGoal(db, goal.id)),
  };
};
