import type { Content } from '../services/content/contentSchema';
import type { AppServices } from '../services/device/appServices';

export type HistoryStore = object;

export function createHistoryStore(services: AppServices, content: Content): HistoryStore {
  return { services, content };
}
