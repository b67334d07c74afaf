/** Returns the first dot-separated part of `formKey` that is one of `candidates`. */
export function findKeyPart<Part extends string>(
  formKey: string | undefined,
  candidates: readonly Part[],
): Part | undefined {
  const keyParts = formKey?.split('.') ?? [];
  return candidates.find((candidate) => keyParts.includes(candidate));
}
