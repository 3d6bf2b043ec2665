export { OnboardingPages as default } from '@/components/onboarding/onboarding-pages';
