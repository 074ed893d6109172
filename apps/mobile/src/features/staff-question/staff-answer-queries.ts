import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStorage } from '../../storage/app-storage';
import { selectStaffAnswers, upsertStaffAnswer, type StaffAnswer } from './staff-answer-table';

function createQueryKey(menuId: string): string[] {
  return ['staff-answers', menuId];
}

/** The answers for every version of the menu. */
export function useStaffAnswersQuery(menuId: string): UseQueryResult<StaffAnswer[]> {
  const { connection } = useStorage();
  return useQuery({
    queryKey: createQueryKey(menuId),
    queryFn: () => selectStaffAnswers(connection, menuId).catch(() => []),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The answer applies in memory first, so that a "yes" turns the dish red even if the write fails. */
export function useStaffAnswerMutation(menuId: string): UseMutationResult<void, Error, StaffAnswer> {
  const { connection } = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn(staffAnswer) {
      queryClient.setQueryData<StaffAnswer[]>(createQueryKey(menuId), (answers = []) => [
        ...answers.filter(
          ({ dishId, questionId }) => dishId !== staffAnswer.dishId || questionId !== staffAnswer.questionId,
        ),
        staffAnswer,
      ]);
      return upsertStaffAnswer(connection, menuId, staffAnswer);
    },
  });
}
