"""The API's messages. Attributes are camelCase because they are the JSON and form field names."""

# ruff: noqa: N815

from typing import Any

from django.http import QueryDict
from django.utils.datastructures import MultiValueDict
from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers
from rest_framework.exceptions import ErrorDetail

from scans import choices
from scans.choices import ErrorCode
from scans.models import MAX_HOURS_SINCE_NOTICED, Scan


# drf-spectacular appends "Request" to the name of a request component.
@extend_schema_serializer(component_name="Scan")
class ScanRequestSerializer(serializers.Serializer[None]):
    image = serializers.FileField(
        allow_empty_file=True,
        help_text="JPEG, PNG or WebP of at most 10 MB and 50 megapixels.",
    )
    bodySite = serializers.ChoiceField(choices.BODY_SITES)
    hoursSinceNoticed = serializers.IntegerField(min_value=0, max_value=MAX_HOURS_SINCE_NOTICED)
    symptoms = serializers.ListField(
        child=serializers.ChoiceField(choices.SYMPTOMS),
        required=False,
        help_text="One form field named `symptoms` for each symptom.",
    )
    customerId = serializers.UUIDField()
    scanId = serializers.UUIDField(
        required=False,
        help_text="Makes a retry idempotent. A changed photo or changed answers need a new id.",
    )

    def to_internal_value(self, data: QueryDict) -> Any:
        # REST framework passes a plain dict for a request without a body.
        data = data or QueryDict()
        self._validate_field_names(data)
        trimmed_data = {
            name: [value.strip() if isinstance(value, str) else value for value in values]
            for name, values in data.lists()
        }
        return super().to_internal_value(MultiValueDict(trimmed_data))

    def _validate_field_names(self, data: QueryDict) -> None:
        """REST framework ignores what this refuses, which could lose an emergency symptom."""
        errors = {}
        for name, values in data.lists():
            if name not in self.fields:
                message = f"Unknown field, expected one of {', '.join(self.fields)}."
                errors[name] = [ErrorDetail(message, ErrorCode.UNKNOWN_FIELD)]
            elif len(values) > 1 and not isinstance(self.fields[name], serializers.ListField):
                errors[name] = [ErrorDetail(f"Expected one value, got {len(values)}.")]
        for name in self.context["request"].query_params:
            message = "Unknown query parameter, expected every field in the multipart body."
            errors[name] = [ErrorDetail(message, ErrorCode.UNKNOWN_FIELD)]
        if errors:
            raise serializers.ValidationError(errors)


class RankedCulpritSerializer(serializers.Serializer[dict[str, Any]]):
    culpritCode = serializers.ChoiceField(choices.CULPRIT_CODES, source="culprit_code")
    confidence = serializers.FloatField(min_value=0, max_value=1)
    conceptId = serializers.CharField(allow_null=True, help_text="Reserved; always null.")


class ScanResultSerializer(serializers.Serializer[Scan]):
    scanId = serializers.UUIDField(source="id")
    quality = serializers.ChoiceField(choices.QUALITIES)
    qualityReason = serializers.ChoiceField(
        choices.QUALITY_REASONS, source="analysis.quality_reason", allow_null=True
    )
    modelVersion = serializers.CharField(source="analysis.model_version")
    triage = serializers.ChoiceField(choices.TRIAGE_LEVELS, source="analysis.triage")
    triageReasons = serializers.ListField(
        child=serializers.ChoiceField(choices.TRIAGE_REASONS), source="analysis.triage_reasons"
    )
    culprits = RankedCulpritSerializer(
        many=True,
        source="analysis.culprits",
        help_text="Sorted by confidence: at most five, none below 0.05, empty for a poor photo.",
    )


class HealthSerializer(serializers.Serializer[dict[str, Any]]):
    status = serializers.CharField(help_text="Always `ok`.")


class ErrorItemSerializer(serializers.Serializer[dict[str, Any]]):
    code = serializers.ChoiceField(choices.ERROR_CODES)
    field = serializers.CharField(allow_null=True)
    message = serializers.CharField(help_text="For developers, not for display.")


class ErrorResponseSerializer(serializers.Serializer[dict[str, Any]]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # An attribute named `errors` would shadow `Serializer.errors`.
        return {"errors": ErrorItemSerializer(many=True)}
