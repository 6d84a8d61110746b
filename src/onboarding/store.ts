export interface OnboardingStore {}

export async function createOnboardingStore(_dependencies: object): Promise<OnboardingStore> {
  return {};
}
