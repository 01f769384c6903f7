import { directionSchema } from "@leylek/shared";
import { noop, useQueryClient } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";

import { useServices } from "../context/ServicesContext";
import {
  ARTICLES_RESOURCE,
  CITY_GUIDE_RESOURCE,
  PLACES_RESOURCE,
} from "../services/api/contentResources";
import { createResourceQuery } from "../services/api/fetchPolicy";
import { AIRLINES_RESOURCE, getListedFlightResources } from "../services/api/flightResources";
import type { Resource } from "../services/api/resource";
import { useResumeEffect } from "./useResumeEffect";

const PREFETCH_MAX_AGE_MS = 15 * millisecondsInMinute;

/** Fills the cache, so that screens which were never visited open offline. */
export function useOfflinePrefetch(): void {
  const services = useServices();
  const queryClient = useQueryClient();

  // The query keeps its error, which a screen shows as the offline banner.
  async function prefetchResource<Data>(resource: Resource<Data>): Promise<void> {
    const query = createResourceQuery(resource, services);
    await queryClient.query({ ...query, staleTime: PREFETCH_MAX_AGE_MS }).catch(noop);
  }

  // One request at a time leaves a slow connection to the visible screen.
  async function prefetchOfflineResources(): Promise<void> {
    for (const list of getListedFlightResources(directionSchema.options, services.clock.getNow())) {
      await prefetchResource(list);
    }
    await prefetchResource(AIRLINES_RESOURCE);
    await prefetchResource(PLACES_RESOURCE);
    await prefetchResource(ARTICLES_RESOURCE);
    await prefetchResource(CITY_GUIDE_RESOURCE);
  }

  useResumeEffect(() => void prefetchOfflineResources());
}
