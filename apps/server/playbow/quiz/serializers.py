from typing import Any

from rest_framework import serializers

from playbow.profiles.models import Dog, PersonalityType
from playbow.quiz.questions import QUESTIONS, Question
from playbow.quiz.scoring import MAX_OPTION_INDEX


class QuestionSerializer(serializers.Serializer[Question]):
    text = serializers.CharField()
    options = serializers.ListField(child=serializers.CharField())


class QuizSerializer(serializers.Serializer[Any]):
    questions = QuestionSerializer(many=True)


class QuizAnswersSerializer(serializers.Serializer[Any]):
    option_indexes = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=MAX_OPTION_INDEX),
        min_length=len(QUESTIONS),
        max_length=len(QUESTIONS),
    )


class QuizResultSerializer(serializers.Serializer[Dog]):
    personality_type = serializers.ChoiceField(PersonalityType.choices)
    quiz_vector = serializers.ListField(child=serializers.IntegerField())
