"""Additions to the OpenAPI file that drf-spectacular generates."""

from copy import deepcopy
from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ResolvedComponent
from drf_spectacular.utils import Direction
from rest_framework import serializers

from apps.common.idempotency import ClientIdInputSerializer, IdempotentView


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    message = serializers.CharField()
    existing_id = serializers.UUIDField(required=False)

    def get_fields(self) -> dict[str, serializers.Field]:
        # A declared attribute named `fields` would hide `Serializer.fields`.
        messages = serializers.DictField(child=serializers.CharField(), required=False)
        return {**super().get_fields(), "fields": messages}


class ApiSchema(AutoSchema):
    """Documents the error body of every operation, and `clientId` where it applies."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error = self.resolve_serializer(ErrorSerializer, "response")
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error.ref}},
            }
            if self.method == "POST" and isinstance(self.view, IdempotentView):
                self._add_client_id(operation)
        return operation

    def _add_client_id(self, operation: dict[str, Any]) -> None:
        client_id_body = self.resolve_serializer(ClientIdInputSerializer, "request")
        if serializer := self.get_request_serializer():
            body = self.resolve_serializer(serializer, "request")
            body.schema["properties"] |= client_id_body.schema["properties"]
        else:
            content = {"application/json": {"schema": client_id_body.ref}}
            operation["requestBody"] = {"content": content}
        if created_response := operation["responses"].get("201"):
            operation["responses"]["200"] = deepcopy(created_response)


class EnumFieldExtension(OpenApiSerializerFieldExtension):
    target_class = "apps.common.fields.EnumField"

    def map_serializer_field(
        self, auto_schema: AutoSchema, direction: Direction
    ) -> dict[str, Any]:
        enum_class = self.target.enum_class
        component = ResolvedComponent(
            name=enum_class.__name__,
            type=ResolvedComponent.SCHEMA,
            schema={"type": "string", "enum": enum_class.values},
            object=enum_class,
        )
        auto_schema.registry.register_on_missing(component)
        if self.target.allow_null:
            # OpenAPI 3.0 cannot add null to a referenced enum.
            return {"type": "string", "enum": [*enum_class.values, None]}
        return dict(component.ref)
