from collections.abc import Sequence

from playbow.profiles.models import PersonalityType
from playbow.quiz.questions import QUESTIONS

MAX_OPTION_INDEX = 3
MAX_TRAIT_SUM = 2 * MAX_OPTION_INDEX
MAX_TRAIT_SCORE = 4


def compute_quiz_vector(option_indexes: Sequence[int]) -> list[int]:
    sum_by_trait = dict.fromkeys(PersonalityType, 0)
    for question, option_index in zip(QUESTIONS, option_indexes, strict=True):
        sum_by_trait[question.trait] += option_index
    return [round(total * MAX_TRAIT_SCORE / MAX_TRAIT_SUM) for total in sum_by_trait.values()]


def get_personality_type(quiz_vector: list[int]) -> PersonalityType:
    """Return the trait with the highest score. The earlier trait wins a tie."""
    return list(PersonalityType)[quiz_vector.index(max(quiz_vector))]
