import type {
  ClientPathsWithMethod,
  Client,
  FetchResponse,
  ParamsOption,
  RequestBodyOption,
} from "openapi-fetch"
import type { components, operations, paths } from "./schema"

export type Schemas = components["schemas"]

/** The query parameters of an operation, such as `QueryParams<"listJobs">`. */
export type QueryParams<OperationId extends keyof operations> = NonNullable<
  operations[OperationId]["parameters"]["query"]
>

type ResponseBody<Operation> = Operation extends object
  ? Required<FetchResponse<Operation, object, "application/json">>["data"]
  : never

export type QueryPath = ClientPathsWithMethod<Client<paths>, "get">

export type QueryRequest<Path extends QueryPath> = ParamsOption<
  paths[Path]["get"]
>

export type QueryResponse<Path extends QueryPath> = ResponseBody<
  paths[Path]["get"]
>

type OperationsByRoute<Method extends "post" | "put" | "patch" | "delete"> = {
  [
    Path in keyof paths as paths[Path][Method] extends undefined
      ? never
      : `${Uppercase<Method>} ${Path}`
  ]: paths[Path][Method]
}

type WriteOperations = OperationsByRoute<"post"> &
  OperationsByRoute<"put"> &
  OperationsByRoute<"patch"> &
  OperationsByRoute<"delete">

/** The method and path of a write, such as "PATCH /plans/{planId}". */
export type WriteRoute = keyof WriteOperations

export type WriteParams<Route extends WriteRoute> = ParamsOption<
  WriteOperations[Route]
>

export type WriteRequest<Route extends WriteRoute> = WriteParams<Route> &
  RequestBodyOption<WriteOperations[Route]>

/** The body that a screen passes. The write hooks add its `clientId`. */
export type WriteBody<Route extends WriteRoute> =
  WriteRequest<Route>["body"] extends undefined
    ? void
    : keyof NonNullable<WriteRequest<Route>["body"]> extends "clientId"
      ? void
      : NonNullable<WriteRequest<Route>["body"]>

export type WriteResponse<Route extends WriteRoute> = ResponseBody<
  WriteOperations[Route]
>

/** A hook's last argument, which is optional unless `Request` requires `params`. */
export type OptionsArgument<Request, Options> = Request extends {
  params: unknown
}
  ? [options: Request & Options]
  : [options?: Request & Options]
