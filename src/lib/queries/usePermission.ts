import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { PermissionName, PermissionStatus } from "@/lib/services/permission.types";
import { useServices } from "@/lib/services/ServicesContext";

type Permission = {
  /** Undefined until it is known. It refreshes when the user returns from system settings. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
};

export const usePermission = (name: PermissionName): Permission => {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ["permission", name];
  const query = useQuery({ queryKey, queryFn: () => permissions.getStatus(name) });

  return {
    status: query.data,
    requestPermission: async () => {
      const status = await permissions.requestPermission(name);
      queryClient.setQueryData(queryKey, status);
      return status;
    },
    openSettings: () => permissions.openSettings(name),
  };
};
