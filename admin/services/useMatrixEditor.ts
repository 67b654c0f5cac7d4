import {
  type AdminMember,
  matrixRoutes,
  memberRoutes,
} from "@oncans/protocol/admin"
import { useMutation, useMutationState } from "@tanstack/react-query"
import { useMemo } from "react"
import { useBeforeUnload } from "react-router"
import { applyEdit, type MatrixEdit } from "../utils/matrix"
import { callRoute } from "./api"
import { getQueryKey, queryClient } from "./queries"
import { useProduction } from "./useProduction"

/** Sends only the edited right, so concurrent edits to any other right are kept. */
function sendEdit(
  productionId: string,
  { range, change: body }: MatrixEdit,
): Promise<unknown> {
  switch (range.scope) {
    case "cell":
      return callRoute(matrixRoutes.updateMatrixCell, {
        params: {
          productionId,
          memberId: range.memberId,
          lineId: range.lineId,
        },
        body,
      })
    case "row":
      return callRoute(matrixRoutes.updateMatrixRow, {
        params: { productionId, memberId: range.memberId },
        body,
      })
    case "column":
      return callRoute(matrixRoutes.updateMatrixColumn, {
        params: { productionId, lineId: range.lineId },
        body,
      })
  }
}

interface MatrixEditor {
  /** The stored members, with every unsaved edit applied. */
  members: AdminMember[]
  isSaving: boolean
  submitEdit: (edit: MatrixEdit) => void
}

/**
 * Unsaved edits are applied over the cached list and not written to it. A failed
 * edit therefore needs no rollback, and a refetch cannot undo a pending one.
 */
export function useMatrixEditor(onError: (error: Error) => void): MatrixEditor {
  const { productionId, lines, members: storedMembers } = useProduction()
  const mutationKey = ["matrix", productionId]
  const queryKey = getQueryKey(memberRoutes.listMembers, {
    params: { productionId },
  })

  const { mutate } = useMutation({
    mutationKey,
    // Mutations in one scope run in sequence, so the last click on a cell wins.
    scope: { id: productionId },
    mutationFn: (edit: MatrixEdit) => sendEdit(productionId, edit),
    onSuccess: async (_response, edit) => {
      // A refetch in flight may have been read before this edit was stored.
      await queryClient.cancelQueries({ queryKey })
      queryClient.setQueryData<AdminMember[]>(
        queryKey,
        (members) => members && applyEdit(members, lines, edit),
      )
    },
    onError,
    gcTime: 0,
  })
  const pendingEdits = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: (mutation) => mutation.state.variables as MatrixEdit,
  })
  const members = useMemo(
    () =>
      pendingEdits.reduce(
        (result, edit) => applyEdit(result, lines, edit),
        storedMembers,
      ),
    [pendingEdits, lines, storedMembers],
  )

  const isSaving = pendingEdits.length > 0
  useBeforeUnload((event) => {
    if (isSaving) event.preventDefault()
  })

  return { members, isSaving, submitEdit: mutate }
}
