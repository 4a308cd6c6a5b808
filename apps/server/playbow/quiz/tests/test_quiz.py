import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from playbow.profiles.models import PersonalityType
from playbow.quiz.questions import QUESTIONS
from playbow.quiz.scoring import compute_quiz_vector, get_personality_type
from test_support.clients import create_client, get_results


def put_answers(owner, option_indexes):
    return create_client(owner).put(f"/dogs/{owner.dog.id}/quiz", {"optionIndexes": option_indexes})


def test_quiz_has_ten_questions_with_four_options(ana):
    questions = create_client(ana).get("/quiz").json()["questions"]

    assert [len(question["options"]) for question in questions] == [4] * 10


@settings(derandomize=True, deadline=None)
@given(st.lists(st.integers(0, 3), min_size=10, max_size=10))
def test_trait_score_scales_sum_of_its_two_answers(option_indexes):
    score_by_sum = [0, 1, 1, 2, 3, 3, 4]
    sums = [option_indexes[index] + option_indexes[index + 5] for index in range(5)]

    assert compute_quiz_vector(option_indexes) == [score_by_sum[total] for total in sums]


@settings(derandomize=True, deadline=None)
@given(st.sampled_from(PersonalityType), st.integers(0, 2))
def test_every_type_is_reachable(trait, other_option_index):
    answers = [3 if question.trait == trait else other_option_index for question in QUESTIONS]

    assert get_personality_type(compute_quiz_vector(answers)) == trait


def test_tie_is_broken_by_trait_order():
    assert get_personality_type([1, 3, 0, 3, 3]) == PersonalityType.CUDDLER


def test_retake_replaces_result(ana):
    put_answers(ana, [3] * 10)

    response = put_answers(ana, [0, 0, 0, 0, 3] * 2)

    assert response.json() == {"personalityType": "clown", "quizVector": [0, 0, 0, 0, 4]}


def test_identical_answers_give_full_compatibility(ana, ben):
    for owner in (ana, ben):
        put_answers(owner, [0, 1, 2, 3, 0] * 2)

    assert get_results(ana, "/deck")[0]["compatibility"] == 100


@pytest.mark.parametrize("option_indexes", [[0] * 9, [0] * 11, [4] * 10, [-1] * 10])
def test_invalid_answers_are_refused(ana, option_indexes):
    assert list(put_answers(ana, option_indexes).json()["fields"]) == ["optionIndexes"]
