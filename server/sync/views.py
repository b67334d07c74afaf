from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_device_id, get_request_user
from core.clock import get_now_ms
from core.schema import describe_operation
from sync import serializers
from sync.models import Favourite, QuizSession
from sync.pull import read_changes
from sync.push import apply_changes


class SyncView(APIView):
    @describe_operation(
        "pullChanges",
        parameters=[serializers.PullQuerySerializer],
        responses={200: serializers.PullResultSerializer},
    )
    def get(self, request: Request) -> Response:
        query = serializers.PullQuerySerializer.parse(request.query_params)
        page = read_changes(user=get_request_user(request), since=query["since"])
        result = {
            "favourites": [favourite.to_record() for favourite in page.favourites],
            "quizSessions": [session.to_record() for session in page.quiz_sessions],
            "nextSince": page.next_since,
            "hasMore": page.has_more,
            "serverTime": get_now_ms(),
        }
        # The same URL has a different response for each user and after each push.
        return Response(result, headers={"Cache-Control": "no-store"})

    @describe_operation(
        "pushChanges",
        request=serializers.ChangesSerializer,
        responses={200: serializers.PushResultSerializer},
    )
    def post(self, request: Request) -> Response:
        body = serializers.ChangesSerializer.parse(request.data)
        favourites, rejected_favourites = serializers.validate_records(
            serializers.FavouriteSerializer(), body["favourites"]
        )
        quiz_sessions, rejected_quiz_sessions = serializers.validate_records(
            serializers.QuizSessionSerializer(), body["quizSessions"]
        )
        apply_changes(
            user_id=get_request_user(request).id,
            device_id=get_request_device_id(request),
            favourites=[Favourite(**fields) for fields in favourites],
            quiz_sessions=[QuizSession(**fields) for fields in quiz_sessions],
        )
        return Response(
            {
                "serverTime": get_now_ms(),
                "rejectedFavourites": rejected_favourites,
                "rejectedQuizSessions": rejected_quiz_sessions,
            }
        )
