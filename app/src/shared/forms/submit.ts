/** What a shared form passes on to the write that its screen makes for it. */
interface SubmitOptions {
  retry: () => unknown;
  form: { showProblems(problems: Record<string, string>): void };
  done?: string;
  onRefusal?: (failure: { code?: string }) => boolean;
}

/** Sends a form's values, and tells whether they were taken. */
export type Submit<Values> = (values: Values, options: SubmitOptions) => Promise<boolean>;
