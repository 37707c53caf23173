/** Something that a file leaves open. */
export interface Question {
  id: string;
  prompt: string;
  choices: readonly { value: string; label: string }[];
  /** The user's answer, else the one that the file implies. Unset while the question blocks the import. */
  answer?: string;
  /** The first line that raised the question. */
  line?: number;
  /** Set if the id of a new medication with this name also answers the question. */
  medicationName?: string;
}

/** The user's answers, by question id. */
export type Answers = Readonly<Record<string, string | undefined>>;

/** Collects the questions that the rows of one file raise. */
export class QuestionLog {
  private readonly questionsById = new Map<string, Question>();
  private readonly evidenceById = new Map<string, Set<string>>();

  constructor(readonly answers: Answers) {}

  /** Records the question, and returns its answer if it has one. `createQuestion` runs once per `id`. */
  askQuestion(id: string, createQuestion: () => Omit<Question, 'id'>): string | undefined {
    let question = this.questionsById.get(id);
    if (!question) {
      question = { id, ...createQuestion() };
      if (question.choices.some(({ value }) => value === this.answers[id]))
        question.answer = this.answers[id];
      this.questionsById.set(id, question);
    }
    return question.answer;
  }

  /** Records that a row is valid only if the answer to question `id` is `answer`. */
  addEvidence(id: string, answer: string): void {
    this.evidenceById.set(id, (this.evidenceById.get(id) ?? new Set<string>()).add(answer));
  }

  /** Answers each open question on which all evidence agrees. Returns whether there was one. */
  inferAnswers(): boolean {
    let hasInferred = false;
    for (const [id, evidence] of this.evidenceById) {
      const question = this.questionsById.get(id);
      if (!question || question.answer !== undefined || evidence.size > 1) continue;
      [question.answer] = evidence;
      hasInferred = true;
    }
    return hasInferred;
  }

  listQuestions(): Question[] {
    return [...this.questionsById.values()];
  }
}

export function listChoices(labelsByValue: Readonly<Record<string, string>>): Question['choices'] {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
