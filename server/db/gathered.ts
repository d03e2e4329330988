// Lets requests that arrive together share one round trip to PostgreSQL.
import { setImmediate as endOfTurn } from 'node:timers/promises';

/** Beyond about this many rows, a shared statement saves little and keeps its first callers waiting. */
const FULL_SIZE = 100;

interface Group<Question, Answer> {
  questions: Question[];
  size: number;
  answers: Promise<Answer[]>;
}

/**
 * `answerAll` gives one answer to each question, in order. It starts after they were all asked,
 * and nothing is kept, so an answer is never older than its question.
 */
export function gathered<Question, Answer>(
  answerAll: (questions: Question[]) => Promise<Answer[]>,
) {
  let open: Group<Question, Answer> | null = null;

  function newGroup(): Group<Question, Answer> {
    const questions: Question[] = [];
    const answers = endOfTurn().then(() => {
      if (open?.questions === questions) open = null;
      return answerAll(questions);
    });
    return { questions, size: 0, answers };
  }

  return async (question: Question, size = 1) => {
    if (!open || open.size + size > FULL_SIZE) open = newGroup();
    open.size += size;
    const place = open.questions.push(question) - 1;
    return (await open.answers)[place] as Answer;
  };
}
