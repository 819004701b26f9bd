from http import HTTPStatus
from typing import Any
from uuid import UUID, uuid4

from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from classifier.types import Answers, BodySite, Symptom
from scans import rate_limits, services
from scans.body_limit import validate_body_length
from scans.health import check_services
from scans.serializers import (
    ErrorResponseSerializer,
    HealthSerializer,
    ScanRequestSerializer,
    ScanResultSerializer,
)

RETRY_AFTER_HEADER = OpenApiParameter(
    "Retry-After",
    int,
    OpenApiParameter.HEADER,
    required=True,
    description="Seconds to wait before the next attempt.",
    response=[429, 503],
)


def describe_error(description: str) -> OpenApiResponse:
    return OpenApiResponse(ErrorResponseSerializer, description)


# A phone's HTTP cache could otherwise keep the request and result after the scan is deleted.
@method_decorator(never_cache, name="dispatch")
class ScanCollectionView(APIView):
    @extend_schema(
        operation_id="createScan",
        summary="Analyse a photo",
        tags=["scans"],
        request=ScanRequestSerializer,
        parameters=[RETRY_AFTER_HEADER],
        responses={
            200: OpenApiResponse(ScanResultSerializer, "The result, also for a poor photo."),
            400: describe_error("A field is invalid or unknown, or the image is unreadable."),
            409: describe_error("`scanId` is in use with another customer, photo or answers."),
            410: describe_error("The scan was deleted during its analysis."),
            411: describe_error("The request has no Content-Length."),
            413: describe_error("The image exceeds 10 MB or 50 megapixels."),
            415: describe_error("The body is not multipart/form-data."),
            429: describe_error("The customer or the address exceeded its rate limit."),
            503: describe_error("The server is overloaded, or a service that it needs failed."),
        },
    )
    def post(self, request: Request) -> Response:
        validate_body_length(request.headers)
        rate_limits.limit_scans_by_address(request)
        serializer = ScanRequestSerializer(data=request.data, context={"request": request})
        serializer.is_valid(raise_exception=True)
        fields = serializer.validated_data
        rate_limits.limit_scans_by_customer(fields["customerId"])
        scan = services.submit_scan(
            scan_id=fields.get("scanId") or uuid4(),
            customer_id=fields["customerId"],
            upload=fields["image"].read(),
            answers=_build_answers(fields),
        )
        return Response(ScanResultSerializer(scan).data)


class ScanView(APIView):
    @extend_schema(
        operation_id="deleteScan",
        summary="Delete a scan and its image",
        tags=["scans"],
        parameters=[OpenApiParameter("id", UUID, OpenApiParameter.PATH), RETRY_AFTER_HEADER],
        responses={
            204: OpenApiResponse(description="Nothing is stored under this id any more."),
            404: describe_error("`id` is not a UUID."),
            429: describe_error("The address exceeded its rate limit."),
            503: describe_error("The deletion is incomplete; repeat the request."),
        },
    )
    def delete(self, request: Request, pk: UUID) -> Response:
        rate_limits.limit_deletions_by_address(request)
        services.delete_scan(pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class HealthView(APIView):
    @extend_schema(
        operation_id="getHealth",
        summary="Report readiness",
        tags=["health"],
        parameters=[RETRY_AFTER_HEADER],
        responses={
            200: OpenApiResponse(HealthSerializer, "This process can accept scans."),
            503: describe_error("The message names the service that is unavailable."),
        },
    )
    def get(self, request: Request) -> Response:
        check_services()
        return Response({"status": "ok"})


def _build_answers(fields: dict[str, Any]) -> Answers:
    return Answers(
        body_site=BodySite(fields["bodySite"]),
        hours_since_noticed=fields["hoursSinceNoticed"],
        symptoms=frozenset(map(Symptom, fields.get("symptoms", []))),
    )
