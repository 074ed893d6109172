import { useMemo } from 'react';
import { useServices } from '../services/services-context';
import { createApiClient, createRequestSender, type ApiClient } from './api-client';

/** The anonymous client: its requests carry no token. */
export function useApiClient(): ApiClient {
  const services = useServices();
  return useMemo(() => createApiClient(createRequestSender(services)), [services]);
}
