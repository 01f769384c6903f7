import { useIsFocused } from "@react-navigation/native";
import { useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { millisecondsInHour } from "date-fns/constants";

import { useServices } from "../context/ServicesContext";
import { isFlightNotFoundError } from "../services/api/apiErrors";
import { createResourceQuery } from "../services/api/fetchPolicy";
import type { Resource, ResourceCopy } from "../services/api/resource";

export interface ResourceState<Data> {
  /** Undefined until the cache or the server has answered. */
  data: Data | undefined;
  feedCheckedAt: string | null;
  /** True from the first failed attempt until a request succeeds. */
  isOffline: boolean;
  isNotFound: boolean;
  isFetching: boolean;
  refresh: () => Promise<unknown>;
}

function toResourceState<Data>(query: UseQueryResult<ResourceCopy<Data>>): ResourceState<Data> {
  const error = query.failureReason ?? query.error;
  const isNotFound = isFlightNotFoundError(error);
  return {
    data: query.data?.data,
    feedCheckedAt: query.data?.feedCheckedAt ?? null,
    isOffline: error !== null && !isNotFound,
    isNotFound,
    isFetching: query.isFetching,
    refresh: query.refetch,
  };
}

/** Reads `resource` cache first. Requests are made only while the screen is visible. */
export function useResource<Data>(resource: Resource<Data>): ResourceState<Data> {
  const services = useServices();
  const isFocused = useIsFocused();
  return toResourceState(
    useQuery({ ...createResourceQuery(resource, services), enabled: isFocused }),
  );
}

/** For a secondary section, whose request would compete with that of the screen's own data. */
export function useSecondaryData<Data>(resource: Resource<Data>): Data | undefined {
  return useResource({ ...resource, maxAgeMs: millisecondsInHour }).data;
}

export function useResources<Data>(resources: Resource<Data>[]): ResourceState<Data>[] {
  const services = useServices();
  const isFocused = useIsFocused();
  const queries = resources.map((resource) => ({
    ...createResourceQuery(resource, services),
    enabled: isFocused,
  }));
  return useQueries({ queries }).map(toResourceState);
}
