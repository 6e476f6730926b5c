import type { Content } from '../services/content/contentSchema';
import type { AppServices } from '../services/device/appServices';

export type PracticeStore = object;

export function createPracticeStore(services: AppServices, content: Content): PracticeStore {
  return { services, content };
}
