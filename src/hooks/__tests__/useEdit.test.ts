import { zodResolver } from "@hookform/resolvers/zod"
import { act, renderHook } from "@testing-library/react-native"
import { useForm } from "react-hook-form"
import { z } from "zod/v3"
import { useEdit } from "../useEdit"

const schema = z.object({ name: z.string(), notes: z.string() })
const RECORD = { name: "Downtown", notes: "" }

/** Submits a new `name`, and changes the record's `notes` before validation ends. */
async function submitDuringRecordChange() {
  const mutate = jest.fn()
  const { result, rerender } = renderHook(
    (record: typeof RECORD) => {
      const form = useForm({
        resolver: zodResolver(schema),
        defaultValues: record,
      })
      const saveEdit = useEdit({
        form,
        record,
        getValues: (values) => values,
        mutation: { mutate, error: null },
      })
      return { form, saveEdit }
    },
    { initialProps: RECORD }
  )
  const { form, saveEdit } = result.current
  const submitForm = form.handleSubmit((output) =>
    saveEdit(output, { onSuccess: jest.fn() })
  )
  let submission: Promise<unknown>
  act(() => {
    form.setValue("name", "SoHo")
    submission = submitForm()
  })
  rerender({ ...RECORD, notes: "Ring twice." })
  await act(() => submission)
  return { form, mutate }
}

describe("when the record changes while a submission is validated", () => {
  test("the edited field is still sent", async () => {
    const { mutate } = await submitDuringRecordChange()

    expect(mutate).toHaveBeenCalledWith(
      { name: "SoHo", expectedValues: { name: "Downtown" } },
      expect.anything()
    )
  })

  test("an unedited field follows the record afterwards", async () => {
    const { form } = await submitDuringRecordChange()

    expect(form.getValues()).toEqual({ name: "SoHo", notes: "Ring twice." })
  })
})
